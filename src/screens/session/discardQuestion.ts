export const DISCARD_QUESTION = {
  danger: true,
  title: 'Discard this session?',
  message:
    'It will count in no total. Its fills stay drawn from their lots. You can undo this.',
  confirmLabel: 'Discard',
};
