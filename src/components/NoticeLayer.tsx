import {useEffect, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import type {Notices} from '../tasks/notices/Notices';
import Banner from './Banner';
import Box from './Box';
import {MAX_PAGE_WIDTH} from './theme';

/** Shows one notice at a time at the top edge, far from the cab controls at the bottom. */
const NoticeLayer = ({notices}: {notices: Notices}): ReactElement | null => {
  const notice = useStore(notices.store, state => state.notices[0]);
  const {top} = useSafeAreaInsets();
  useEffect(() => notice && notices.dismissOnceSeen(notice), [notice, notices]);

  return notice ? (
    <Box style={[styles.notice, {top: top + 6}]} edge="onAmberBand">
      <Banner
        testID="notice"
        tone="warning"
        icon="bell"
        title={notice.title}
        message={notice.body}
        onDismiss={() => notices.dismiss(notice)}
      />
    </Box>
  ) : null;
};

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    alignSelf: 'center',
    width: '95%',
    maxWidth: MAX_PAGE_WIDTH,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.35)',
  },
});

export default NoticeLayer;
