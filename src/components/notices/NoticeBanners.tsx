import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { HOUR } from '../../../domain/time';
import { useNow } from '../../store/hooks';
import { useNotices } from '../../store/notices/published';
import { space } from '../../theme';
import { PageDots, Stack } from '../common';
import { NoticeCard } from './NoticeCard';

const MOST_SHOWN = 5;
const GAP = space.md;

/** The latest notices, a page each, as wide as their container. */
export function NoticeBanners() {
  const navigation = useNavigation();
  const notices = useNotices().slice(0, MOST_SHOWN);
  const now = useNow(HOUR);
  const [pageWidth, setPageWidth] = useState(0);
  const [page, setPage] = useState(0);
  if (notices.length === 0) return null;

  return (
    <View
      style={styles.bleed}
      onLayout={({ nativeEvent }) => setPageWidth((known) => nativeEvent.layout.width || known)}
    >
      {pageWidth > 0 && (
        <ScrollView
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={100}
          onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / pageWidth))}
        >
          {notices.map((notice, position) => (
            <Stack key={notice.id} style={styles.page}>
              <NoticeCard
                notice={notice}
                position={position}
                now={now}
                width={pageWidth - GAP}
                onPress={() => navigation.navigate('Notice', { noticeId: notice.id })}
              />
            </Stack>
          ))}
        </ScrollView>
      )}
      {notices.length > 1 && <PageDots count={notices.length} current={page} size={6} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bleed: { gap: space.md, marginHorizontal: -GAP / 2 },
  page: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: GAP / 2 },
});
