import { useEffect, useRef } from 'react';
import useAdapters from './useAdapters';

/** Has the screen reader speak `message` whenever it changes. */
export default function useChangeAnnouncement(message) {
  const { queueAnnouncement } = useAdapters();
  const previousMessageRef = useRef(message);
  useEffect(() => {
    if (message === previousMessageRef.current) return;
    previousMessageRef.current = message;
    queueAnnouncement(message);
  }, [message, queueAnnouncement]);
}
