import { useSelector } from 'react-redux';
import { selectIsOnline } from '../store/connectivitySlice';

export default function useIsOnline() {
  return useSelector(selectIsOnline);
}
