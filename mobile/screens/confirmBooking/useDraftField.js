import { useSelector } from 'react-redux';
import { selectDraft } from '../../store/bookingDraftsSlice';

/** Selects one field of a draft, so that a stepper tap renders only what depends on quantities. */
export default function useDraftField(draftId, fieldName) {
  return useSelector((state) => selectDraft(state, draftId)?.[fieldName]);
}
