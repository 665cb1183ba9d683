import AsyncStorage from '@react-native-async-storage/async-storage';
import { createClockQueueRegistry } from './clock-queue';

export const getClockQueue = createClockQueueRegistry(AsyncStorage);
