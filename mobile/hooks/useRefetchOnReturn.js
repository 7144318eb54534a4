import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Refetches `query` when its screen regains focus, since tabs and covered screens stay mounted. */
export default function useRefetchOnReturn(query) {
  const navigation = useNavigation();
  const refetchIfIdle = useEffectEvent(() => {
    if (!query.isUninitialized && !query.isFetching) query.refetch();
  });
  useEffect(() => navigation.addListener('focus', () => refetchIfIdle()), [navigation]);
}
