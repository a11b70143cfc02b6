import Constants from 'expo-constants';

export type Product = { id: string; listPrice: string };

const extra = Constants.expoConfig?.extra;

export const PRO_PRODUCT: Product = { id: extra?.proProductId, listPrice: extra?.proListPrice };
