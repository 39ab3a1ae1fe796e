import { Platform } from 'react-native';

import { boot } from '@/boot';
import { readApiUrl } from '@/config/env';
import { createServices } from '@/services/createServices';
import { keepOfflineCopy } from '@/services/offlineCopy';

boot(createServices(readApiUrl()));

if (Platform.OS === 'web') addEventListener('load', keepOfflineCopy);
