import type {ReactElement, ReactNode} from 'react';
import AppText from './AppText';
import Box from './Box';

export interface Labels {
  label: string;
  /** The label is read out, but not shown. */
  bare?: boolean;
  hint?: string;
  error?: string;
}

interface Props extends Labels {
  children: ReactNode;
}

/** A form control between its label and its error or hint. */
const Labelled = ({
  label,
  bare,
  hint,
  error,
  children,
}: Props): ReactElement => (
  <Box gap={8}>
    {!bare && <AppText variant="strong">{label}</AppText>}
    {children}
    {!!error && (
      <AppText variant="caption" bold color="error" role="alert">
        {error}
      </AppText>
    )}
    {!!hint && !error && <AppText variant="caption">{hint}</AppText>}
  </Box>
);

export default Labelled;
