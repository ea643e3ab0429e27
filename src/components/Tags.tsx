import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from './AppText';
import Box from './Box';
import type {IconName} from './glyphs';
import Icon from './Icon';

export interface Tag {
  label: string;
  icon: IconName;
  warning?: boolean;
}

const Tags = ({tags}: {tags: (Tag | false)[]}): ReactElement | null => {
  const shown = tags.filter(tag => tag !== false);
  return shown.length === 0 ? null : (
    <Box row wrap gap={6}>
      {shown.map(({label, icon, warning}) => (
        <Box
          key={label}
          row
          color={warning ? 'amberBand' : 'trough'}
          style={styles.tag}>
          <Icon name={icon} size={16} />
          <AppText size={14} shrink>
            {label}
          </AppText>
        </Box>
      ))}
    </Box>
  );
};

const styles = StyleSheet.create({
  tag: {gap: 4, maxWidth: '100%', paddingHorizontal: 8, paddingVertical: 3},
});

export default Tags;
