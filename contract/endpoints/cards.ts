import { z } from 'zod';

import { defineEndpoint } from '../endpoint';
import { cardNumberSchema, dinerInputShape, idInputSchema, idSchema } from '../fields';
import { cardSchema } from '../models/people';

const cardResultSchema = z.object({ card: cardSchema });

export const cardEndpoints = {
  linkCard: defineEndpoint({
    method: 'POST',
    path: '/cards/link',
    access: 'member',
    summary: 'Links a card to a diner who has no active one.',
    input: z.object({ cardNumber: cardNumberSchema, ...dinerInputShape }),
    output: cardResultSchema,
    refusals: ['card_taken', 'card_already_active', 'card_blocked'],
  }),
  blockCard: defineEndpoint({
    method: 'POST',
    path: '/cards/:id/block',
    access: 'member',
    summary: 'Blocks a card at once. The pass keeps working.',
    input: idInputSchema,
    output: cardResultSchema,
  }),
  unblockCard: defineEndpoint({
    method: 'POST',
    path: '/cards/:id/unblock',
    access: 'manager',
    summary: 'Reactivates a card.',
    input: idInputSchema,
    output: cardResultSchema,
    refusals: ['card_already_active'],
  }),
  replaceCard: defineEndpoint({
    method: 'POST',
    path: '/diners/:id/cards',
    access: 'manager',
    summary: "Blocks the diner's active card and links another.",
    input: z.object({ id: idSchema, cardNumber: cardNumberSchema }),
    output: cardResultSchema,
    refusals: ['card_taken', 'card_blocked'],
  }),
};
