import { View } from 'react-native';
import Card from '../../components/Card';
import CardTitle from '../../components/CardTitle';
import HistoryEntry from './HistoryEntry';

export default function HistoryCard({ history, reference }) {
  return (
    <Card>
      <CardTitle icon="history" title="History" />
      <View>
        {history.map((entry, index) => (
          <HistoryEntry
            key={entry.id}
            entry={entry}
            reference={reference}
            isLast={index === history.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}
