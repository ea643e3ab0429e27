import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import AppText from '../../components/AppText';
import Box from '../../components/Box';

/** The narrowest screen, at the usual text size, that has room for three columns. */
const THREE_COLUMNS_WIDTH = 340;

/** The reports' columns. With no `cells` it is their headings, over the cards. With large text, the name has a line of its own. */
const TableRow = ({cells}: {cells?: string[]}): ReactElement => {
  const {width, fontScale} = useWindowDimensions();
  const wide = width / fontScale >= THREE_COLUMNS_WIDTH;
  const [name, amount, rate] = cells ?? ['Product', 'Amount', 'Rate'];
  const variant = cells ? undefined : 'caption';
  return (
    <Box wrap spread style={[styles.row, !cells && styles.headings]}>
      <AppText variant={variant} style={wide ? styles.name : styles.line}>
        {name}
      </AppText>
      <AppText variant={variant ?? 'strong'} style={wide && styles.figure}>
        {amount}
      </AppText>
      <AppText variant={variant} style={styles.figure}>
        {rate}
      </AppText>
    </Box>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', columnGap: 8},
  headings: {paddingHorizontal: 16, marginBottom: -6},
  name: {flex: 1},
  line: {width: '100%'},
  figure: {minWidth: '30%', textAlign: 'right'},
});

export default TableRow;
