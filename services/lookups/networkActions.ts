import { fetch as expoFetch } from 'expo/fetch';
import { getRandomBytes } from 'expo-crypto';
import { createNetworkActions } from '@/network/networkActions';

export const deviceNetworkActions = createNetworkActions({ fetchFunction: expoFetch, getRandomBytes });
