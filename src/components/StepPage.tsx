import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import type {IconName} from './glyphs';
import Page from './Page';
import RoundControl from './RoundControl';
import type {Action} from './useAction';
import {useKeyboardShown} from './useKeyboardShown';

interface Props {
  /** The flow's name, shown in the header. */
  title?: string;
  /** Counted from 1. */
  step?: {at: number; of: number};
  question: string;
  hint?: string;
  onClose?: Action;
  onBack: Action;
  /** Without it there is no next button. */
  onNext?: Action;
  nextLabel?: string;
  nextIcon?: IconName;
  nextDisabled?: boolean;
  /** False when the children hold a list of their own. */
  scroll?: boolean;
  children?: ReactNode;
}

/** One question of a step-by-step flow. */
const StepPage = ({
  title,
  step,
  question,
  hint,
  onClose,
  onBack,
  onNext,
  nextLabel = 'Next',
  nextIcon = 'arrow-right',
  nextDisabled,
  scroll,
  children,
}: Props): ReactElement => {
  // On a small phone the keyboard leaves room for a search's results or for these, not both.
  const searching = useKeyboardShown() && scroll === false;
  return (
    <Page
      title={title}
      subtitle={step && `Step ${step.at} of ${step.of}`}
      onClose={onClose}
      scroll={scroll}
      footer={
        !searching && (
          <View style={styles.controls}>
            <RoundControl icon="arrow-left" label="Back" onPress={onBack} />
            {onNext && (
              <RoundControl
                primary
                size={62}
                icon={nextIcon}
                label={nextLabel}
                disabled={nextDisabled}
                onPress={onNext}
              />
            )}
          </View>
        )
      }>
      {!searching && (
        <View style={styles.question}>
          <AppText variant="figure" role="heading" centered>
            {question}
          </AppText>
          {!!hint && (
            <AppText color="secondaryText" centered>
              {hint}
            </AppText>
          )}
        </View>
      )}
      {children}
    </Page>
  );
};

const styles = StyleSheet.create({
  question: {gap: 8, paddingTop: 16, paddingBottom: 8},
  controls: {flexDirection: 'row', justifyContent: 'space-between'},
});

export default StepPage;
