import { registerRootComponent } from 'expo';
import { createFirebaseClients } from '@/firebase/clients';
import { readAppSettings } from '@/firebase/settings';
import { missingSettingsScreen } from '@/screens/setup/missingSettingsScreen';
import { createApp } from './App';

const settings = readAppSettings();

registerRootComponent(
  'missing' in settings
    ? missingSettingsScreen(settings.missing)
    : createApp({
        firebase: createFirebaseClients(settings.firebase),
        siteUrl: settings.siteUrl,
        videoPlayerOrigin: 'https://www.youtube.com',
        // Vendors go here, as `push`, `media`, `billing` and `AdSlot`.
      }),
);
