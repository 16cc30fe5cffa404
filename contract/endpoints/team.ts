import { z } from 'zod';

import { defineEndpoint } from '../endpoint';
import { emailSchema, emptySchema, idInputSchema, idSchema, nameSchema } from '../fields';
import { LANGUAGES } from '../vocabulary';

const inviteeSchema = z.object({
  email: emailSchema,
  firstName: nameSchema,
  lastName: nameSchema,
  role: z.enum(['counter', 'manager']),
});

const teamMemberSchema = inviteeSchema.extend({ id: idSchema });
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const teamEndpoints = {
  getTeam: defineEndpoint({
    method: 'GET',
    path: '/team',
    access: 'manager',
    summary: 'Managers, counter staff and open invitations.',
    input: emptySchema,
    output: z.object({ members: z.array(teamMemberSchema), invitations: z.array(teamMemberSchema) }),
  }),
  inviteTeamMember: defineEndpoint({
    method: 'POST',
    path: '/team/invitations',
    access: 'manager',
    summary: 'Mails an invitation, replacing any earlier one to that address.',
    input: inviteeSchema.extend({ language: z.enum(LANGUAGES).default('fr') }),
    output: emptySchema,
    refusals: ['email_in_use'],
  }),
  revokeInvitation: defineEndpoint({
    method: 'DELETE',
    path: '/team/invitations/:id',
    access: 'manager',
    summary: 'Voids an invitation.',
    input: idInputSchema,
    output: emptySchema,
  }),
  removeTeamMember: defineEndpoint({
    method: 'DELETE',
    path: '/team/members/:id',
    access: 'manager',
    summary: "Ends a team member's login and sessions.",
    input: idInputSchema,
    output: emptySchema,
    refusals: ['last_manager'],
  }),
};
