import type { PushServices } from '../../functions/src/push';

export const localPush: PushServices = {};
