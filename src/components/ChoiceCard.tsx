import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import {CAB_TARGET, GAP, useColors} from './theme';
import Touchable from './Touchable';
import type {Action} from './useAction';

interface Props {
  title: string;
  detail?: string;
  selected: boolean;
  onPress: Action;
}

/** One of several cards to choose from. */
const ChoiceCard = ({
  title,
  detail,
  selected,
  onPress,
}: Props): ReactElement => {
  const colors = useColors();
  return (
    <Touchable role="radio" aria-checked={selected} onPress={onPress}>
      <Card color={selected ? 'primary' : 'listCard'} style={styles.card}>
        <View style={styles.words}>
          <AppText variant="strong" color={selected ? 'onPrimary' : 'text'}>
            {title}
          </AppText>
          {!!detail && (
            <AppText
              variant="caption"
              color={selected ? 'onPrimary' : 'secondaryText'}>
              {detail}
            </AppText>
          )}
        </View>
        <Icon
          name={selected ? 'check-circle' : 'circle-outline'}
          color={selected ? colors.onPrimary : colors.outline}
        />
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    minHeight: CAB_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingVertical: 12,
  },
  words: {flex: 1, gap: 2},
});

export default ChoiceCard;
