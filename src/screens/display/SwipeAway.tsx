import {useState, type ReactElement, type ReactNode} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Box from '../../components/Box';
import Icon from '../../components/Icon';
import {useAction, type Action} from '../../components/useAction';

/** Far enough that a jolt of the cab while scrolling removes nothing. */
const REMOVE_AT = 120;
const START_AT = 20;

interface Props {
  onSwiped: Action;
  testID: string;
  children: ReactNode;
}

const SwipeAway = ({onSwiped, testID, children}: Props): ReactElement => {
  const {run} = useAction(onSwiped);
  const [offset] = useState(() => new Animated.Value(0));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .withTestId(testID)
    .activeOffsetX([-START_AT, START_AT])
    .failOffsetY([-START_AT, START_AT])
    .onUpdate(({translationX}) => offset.setValue(translationX))
    .onEnd(({translationX}, completed) => {
      if (completed && Math.abs(translationX) >= REMOVE_AT) {
        run();
      }
      const back = {toValue: 0, duration: 150, useNativeDriver: false};
      Animated.timing(offset, back).start();
    });
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View testID={testID} collapsable={false}>
        <Box row spread color="stop" style={styles.behind}>
          <Icon name="delete" size={28} />
          <Icon name="delete" size={28} />
        </Box>
        <Animated.View style={{transform: [{translateX: offset}]}}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  // Set in, so that no red shows at the corners of a card at rest.
  behind: {position: 'absolute', inset: 2, paddingHorizontal: 28},
});

export default SwipeAway;
