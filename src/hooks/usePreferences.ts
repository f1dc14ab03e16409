export { usePreferencesStore as usePreferences, type Appearance } from '../stores/preferencesStore';
