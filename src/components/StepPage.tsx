import {useEffect, useState, type ReactElement} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import AppText from './AppText';
import Box from './Box';
import type {IconName} from './glyphs';
import Page, {type PageProps} from './Page';
import RoundControl from './RoundControl';
import type {Action} from './useAction';

interface Props extends PageProps {
  /** Counted from 1. */
  step?: {at: number; of: number};
  question: string;
  hint?: string;
  onBack: Action;
  /** Without it there is no next button. */
  onNext?: Action;
  nextLabel?: string;
  nextIcon?: IconName;
  nextDisabled?: boolean;
}

/** One question of a step-by-step flow. The title is the flow's name. */
const StepPage = (props: Props): ReactElement => {
  const {step, question, hint, onBack, onNext, children, ...page} = props;
  const [keyboardUp, setKeyboardUp] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setKeyboardUp(true)),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardUp(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  // On a small phone the keyboard leaves room for a search's results or for these, not both.
  const searching = keyboardUp && page.scroll === false;
  const controls = (
    <Box row spread>
      <RoundControl icon="arrow-left" label="Back" onPress={onBack} />
      {onNext && (
        <RoundControl
          color="primary"
          icon={props.nextIcon ?? 'arrow-right'}
          label={props.nextLabel ?? 'Next'}
          disabled={props.nextDisabled}
          onPress={onNext}
        />
      )}
    </Box>
  );
  return (
    <Page
      {...page}
      subtitle={step && `Step ${step.at} of ${step.of}`}
      footer={!searching && controls}>
      {!searching && (
        <Box style={styles.question}>
          <AppText variant="figure" role="heading" centered>
            {question}
          </AppText>
          {!!hint && (
            <AppText color="secondaryText" centered>
              {hint}
            </AppText>
          )}
        </Box>
      )}
      {children}
    </Page>
  );
};

const styles = StyleSheet.create({
  question: {gap: 8, paddingTop: 16, paddingBottom: 8},
});

export default StepPage;
