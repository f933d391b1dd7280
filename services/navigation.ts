import { router } from 'expo-router';
import type { WaterTest } from '../types/records';

type BodyPage = 'edit' | 'readings' | 'condition' | 'history' | 'drain' | 'trends';

export const goHome = (): void => router.dismissTo('/');

export const goBack = (): void => (router.canGoBack() ? router.back() : goHome());

export const openPage = (page: 'settings' | 'privacy' | 'safety'): void =>
  router.navigate(`/${page}`);

export const openSettings = (): void => openPage('settings');

export const openBodyPage = (bodyId: string, page: BodyPage): void =>
  router.navigate(`/body/${bodyId}/${page}`);

/** The `bodyId` route parameter that makes the editor create a body. */
export const NEW_BODY_ID = 'new';

export const openNewBody = (): void => openBodyPage(NEW_BODY_ID, 'edit');

export const openTest = ({ bodyId, id }: WaterTest): void =>
  router.navigate(`/body/${bodyId}/test/${id}`);
