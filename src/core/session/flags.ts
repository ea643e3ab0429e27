import type {Session, SessionFlag} from '../records/types';

/** The stored flags, and the two that follow from a session's own figures. */
export type ShownFlag = SessionFlag | 'negative' | 'corrected';

export const FLAG_WORDS: Record<ShownFlag, {label: string; meaning: string}> = {
  negative: {
    label: 'Check the scale',
    meaning:
      'A tank ended heavier than its start weight and fills, so it counts as 0. A fill may be missing.',
  },
  scaleLost: {
    label: 'Scale lost',
    meaning:
      'Paused because the scale was lost for over 10 s. What was applied meanwhile is in the total.',
  },
  appClosed: {
    label: 'App closed',
    meaning:
      'The app closed during this session. What was applied meanwhile is in the total.',
  },
  takenOver: {
    label: 'Taken over',
    meaning:
      'Another phone began this session. What it had not backed up is taken in once it does.',
  },
  typedWeight: {
    label: 'Typed weight',
    meaning: 'A weight was typed, not read from the scale.',
  },
  estimatedEnd: {
    label: 'Estimated end',
    meaning:
      'A tank had not settled at the finish, so its end weight is an estimate.',
  },
  zeroMoved: {
    label: 'Zero moved',
    meaning:
      'The scale came back with a different zero. The jump is not in the total.',
  },
  riseDeclined: {
    label: 'Rise not counted',
    meaning:
      'A rise in weight was answered "Not a fill". If it stayed on the scale, the total is low by that much.',
  },
  overdrawn: {
    label: 'Lot overdrawn',
    meaning: 'A fill took more than its lot had left.',
  },
  partialArea: {
    label: 'Partial area',
    meaning:
      'Under half of the ground was measured, so the rate is over the whole field. The amount is not affected.',
  },
  revised: {
    label: 'Revised',
    meaning:
      'What the scale showed after Save changed a weight. The line says how.',
  },
  corrected: {
    label: 'Corrected',
    meaning: 'Changed after it was saved. The measured values are kept.',
  },
};

/** An overdraw can be mended from outside the session, so a stored flag for it is passed over. */
export function shownFlags(
  {flags, measured}: Pick<Session, 'flags' | 'measured'>,
  negative: boolean,
  overdrawn = false,
): ShownFlag[] {
  return [
    ...(negative ? (['negative'] as const) : []),
    ...flags.filter(flag => flag !== 'overdrawn'),
    ...(overdrawn ? (['overdrawn'] as const) : []),
    ...(measured ? (['corrected'] as const) : []),
  ];
}
