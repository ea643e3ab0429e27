import type {BannerProps} from '../../components/Banner';
import {useRecording} from './useRecording';

export const useWriteFailureBanner = (): BannerProps | null =>
  useRecording(({writeFailure}) =>
    writeFailure === null
      ? null
      : {
          tone: 'error',
          title: 'Not saved on this phone yet',
          message: `${writeFailure} Weighing goes on, and saving is tried again each second. Keep the app open.`,
        },
  );
