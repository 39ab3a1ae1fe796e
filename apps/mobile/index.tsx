import { boot } from '@/boot';
import { readApiUrl } from '@/config/env';
import { createServices } from '@/services/createServices';

boot(createServices(readApiUrl()));
