import type { EndpointName } from '@contract/endpoints';

import type { InProcessServer } from './inProcessServer';
import type { Model, Person } from './model/state';
import type { Random } from './random';

export type Context = { random: Random; model: Model; server: InProcessServer; manager: Person; cashier: Person };

export type SimulatedRequest = {
  endpoint: EndpointName;
  actor: Person;
  input: object;
  /** Throws the refusals that take precedence over a stored answer. */
  checkPreconditions?: (actor: Person) => void;
  /** Applies the request to the model and returns the expected fields of the body, or throws a PredictedRefusal. */
  predictBody: (actor: Person) => object;
  /** Copies generated ids from the body into the records that `predictBody` created. */
  copyIds?: (body: any) => void;
};

/** Returns undefined when the model holds no record to act on. */
export type RequestGenerator = (
  context: Context,
) => SimulatedRequest | undefined | Promise<SimulatedRequest | undefined>;

export type WeightedGenerators = [weight: number, generateRequest: RequestGenerator][];
