import { AccessibilityInfo, Share } from 'react-native';
import { authSessionAdapters } from './authSession';
import DatePicker from './DatePicker';
import { fileExportAdapters } from './fileExport';
import OptionPicker from './OptionPicker';

export const nativeAdapters = {
  DatePicker,
  OptionPicker,
  queueAnnouncement: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  shareText: (message) => Share.share({ message }),
  ...authSessionAdapters,
  ...fileExportAdapters,
};
