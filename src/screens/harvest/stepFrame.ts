/** What every page of the import hands on to its StepPage. */
export interface StepFrame {
  title: string;
  onClose: () => void;
  onBack: () => void;
}
