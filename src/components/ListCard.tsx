import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import AppText from './AppText';
import Box from './Box';
import Card from './Card';
import type {IconName} from './glyphs';
import Icon from './Icon';
import {CAB_TARGET, GAP} from './theme';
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

const ListCard = (props: Props): ReactElement => {
  const {title, detail, icon, right, onPress, selected} = props;
  const isChoice = selected !== undefined;
  const mark = selected ? (
    <Icon name="check-circle" />
  ) : (
    <Icon
      name={isChoice ? 'circle-outline' : 'chevron-right'}
      color="secondaryText"
    />
  );
  const card = (
    <Card
      testID={props.testID}
      color={selected ? 'primary' : undefined}
      style={styles.card}>
      <Box row gap={GAP}>
        {icon && <Icon name={icon} />}
        <Box fill gap={2}>
          <AppText variant="strong">{title}</AppText>
          {!!detail && <AppText variant="caption">{detail}</AppText>}
        </Box>
        {right ?? (onPress && mark)}
      </Box>
      {props.children}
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
});

export default ListCard;
