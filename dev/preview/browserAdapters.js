import { AccessibilityInfo } from 'react-native';
import DatePicker from './DatePicker';
import { authSessionAdapters } from './authSession';
import { fileExportAdapters } from './fileExport';
import OptionPicker from './OptionPicker';

const TOKEN_STORAGE_KEY = 'tokens';

export const browserTokenStorage = {
  readTokens: async () => JSON.parse(localStorage.getItem(TOKEN_STORAGE_KEY)),
  writeTokens: async (tokens) => localStorage.setItem(TOKEN_STORAGE_KEY, JSON.stringify(tokens)),
  deleteTokens: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};

export const browserAdapters = {
  DatePicker,
  OptionPicker,
  queueAnnouncement: AccessibilityInfo.announceForAccessibility,
  shareText: async (message) =>
    window.prompt('A phone opens its share sheet with this text:', message),
  ...authSessionAdapters,
  ...fileExportAdapters,
};
