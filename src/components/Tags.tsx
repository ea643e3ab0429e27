import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import type {IconName} from './glyphs';
import Icon from './Icon';
import {useColors} from './theme';

export interface Tag {
  label: string;
  icon: IconName;
  warning?: boolean;
}

const Tags = ({tags}: {tags: (Tag | false)[]}): ReactElement | null => {
  const colors = useColors();
  const shown = tags.filter(tag => tag !== false);
  return shown.length === 0 ? null : (
    <View style={styles.tags}>
      {shown.map(({label, icon, warning}) => {
        const ink = warning ? 'onAmberBand' : 'text';
        const backgroundColor = warning ? colors.amberBand : colors.trough;
        return (
          <View key={label} style={[styles.tag, {backgroundColor}]}>
            <Icon name={icon} size={16} color={colors[ink]} />
            <AppText variant="caption" color={ink} style={styles.label}>
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 6,
  },
  label: {flexShrink: 1},
});

export default Tags;
