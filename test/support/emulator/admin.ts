import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import '../environment';

// The default app, so that handlers which a test imports share it.
const app = getApps()[0] ?? initializeApp();

export const adminAuth = getAuth(app);
export const adminFirestore = getFirestore(app);
