import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import TableRow, {useThreeColumns} from './TableRow';

/** Stands over the cards, in line with their columns. */
const TableHeadings = (): ReactElement | false =>
  useThreeColumns() && (
    <View style={styles.headings}>
      <TableRow>
        <AppText variant="caption">Product</AppText>
        <AppText variant="caption">Amount</AppText>
        <AppText variant="caption">Rate</AppText>
      </TableRow>
    </View>
  );

const styles = StyleSheet.create({
  headings: {paddingHorizontal: 16, marginBottom: -6},
});

export default TableHeadings;
