import { createContext } from 'react';
import type { PurchaseFlow } from '../stores/purchaseFlow';

/** Null in a build that has no billing service. */
export const PurchaseContext = createContext<PurchaseFlow | null>(null);
