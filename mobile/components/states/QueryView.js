import useRefetchOnReturn from '../../hooks/useRefetchOnReturn';
import { getUsableData } from '../../utils/queryData';
import ScrollContent from '../ScrollContent';
import QueryPlaceholder from './QueryPlaceholder';

/** Renders `children(data)` as a screen's body, or else the loading, failed or offline state. */
export default function QueryView({ query, subject, children }) {
  useRefetchOnReturn(query);
  const data = getUsableData(query);
  if (data !== undefined) return children(data);
  return (
    <ScrollContent>
      <QueryPlaceholder query={query} subject={subject} />
    </ScrollContent>
  );
}
