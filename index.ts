import { createNativeDependencies } from '@/adapters/createNativeDependencies';
import { registerApp } from '@/registerApp';

registerApp(createNativeDependencies);
