import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Icon from '../../components/Icon';
import {RADIUS, useColors} from '../../components/theme';

/** Far enough that a jolt of the cab while scrolling removes nothing. */
const REMOVE_AT = 120;
const START_AT = 20;

interface Props {
  onSwiped: () => void;
  testID: string;
  children: ReactNode;
}

const SwipeAway = ({onSwiped, testID, children}: Props): ReactElement => {
  const colors = useColors();
  const [offset] = useState(() => new Animated.Value(0));
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .withTestId(testID)
        .activeOffsetX([-START_AT, START_AT])
        .failOffsetY([-START_AT, START_AT])
        .onUpdate(({translationX}) => offset.setValue(translationX))
        .onEnd(({translationX}, completed) => {
          if (completed && Math.abs(translationX) >= REMOVE_AT) {
            onSwiped();
          }
          Animated.timing(offset, {
            toValue: 0,
            duration: 150,
            useNativeDriver: false,
          }).start();
        }),
    [offset, onSwiped, testID],
  );
  const opacity = offset.interpolate({
    inputRange: [-START_AT, 0, START_AT],
    outputRange: [1, 0, 1],
    extrapolate: 'clamp',
  });
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View testID={testID} collapsable={false}>
        <Animated.View
          style={[styles.behind, {backgroundColor: colors.stop, opacity}]}>
          <Icon name="delete" size={28} color={colors.onStop} />
          <Icon name="delete" size={28} color={colors.onStop} />
        </Animated.View>
        <Animated.View style={{transform: [{translateX: offset}]}}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  behind: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 28,
    borderRadius: RADIUS,
  },
});

export default SwipeAway;
