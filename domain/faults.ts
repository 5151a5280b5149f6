import * as v from 'valibot';

/** Why a job has nothing newer from an outside service, or null if its last try worked. */
export const FaultSchema = v.nullable(v.picklist(['provider', 'unconfigured']));
export type Fault = v.InferOutput<typeof FaultSchema>;
