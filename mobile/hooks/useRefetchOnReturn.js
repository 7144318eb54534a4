import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** A refetch requests every loaded page, so a longer list waits for a pull or a write. */
const MAX_REFETCHED_PAGES = 3;

/** Refetches `query` when its screen regains focus, since tabs and covered screens stay mounted. */
export default function useRefetchOnReturn(query) {
  const navigation = useNavigation();
  const refetchIfIdle = useEffectEvent(() => {
    const isLongList = query.currentData?.pages?.length > MAX_REFETCHED_PAGES;
    if (!query.isUninitialized && !query.isFetching && !isLongList) query.refetch();
  });
  useEffect(() => navigation.addListener('focus', () => refetchIfIdle()), [navigation]);
}
