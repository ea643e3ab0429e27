import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import Card from './Card';
import type {IconName} from './glyphs';
import Icon from './Icon';
import {CAB_TARGET, GAP, useColors} from './theme';
import Touchable from './Touchable';
import type {Action} from './useAction';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  /** A figure or a control. A card that can be pressed shows a chevron without it. */
  right?: ReactNode;
  onPress?: Action;
  /** Makes it one of several cards to choose from. */
  selected?: boolean;
  /** Shown under the two lines. */
  children?: ReactNode;
  testID?: string;
}

const ListCard = ({
  title,
  detail,
  icon,
  right,
  onPress,
  selected,
  children,
  testID,
}: Props): ReactElement => {
  const colors = useColors();
  const isChoice = selected !== undefined;
  const ink = selected ? 'onPrimary' : undefined;
  const mark = selected ? 'check-circle' : 'circle-outline';
  const card = (
    <Card
      testID={testID}
      color={selected ? 'primary' : undefined}
      style={styles.card}>
      <View style={styles.line}>
        {icon && <Icon name={icon} color={colors[ink ?? 'primary']} />}
        <View style={styles.words}>
          <AppText variant="strong" color={ink}>
            {title}
          </AppText>
          {!!detail && (
            <AppText variant="caption" color={ink}>
              {detail}
            </AppText>
          )}
        </View>
        {right ??
          (onPress && (
            <Icon
              name={isChoice ? mark : 'chevron-right'}
              color={colors[ink ?? 'secondaryText']}
            />
          ))}
      </View>
      {children}
    </Card>
  );
  return onPress ? (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={selected}
      onPress={onPress}>
      {card}
    </Touchable>
  ) : (
    card
  );
};

const styles = StyleSheet.create({
  card: {minHeight: CAB_TARGET, justifyContent: 'center', paddingVertical: 12},
  line: {flexDirection: 'row', alignItems: 'center', gap: GAP},
  words: {flex: 1, gap: 2},
});

export default ListCard;
