import { phoneSchema } from '@ghatline/domain/auth/phone';
import { parseInput } from '@ghatline/domain/contract/parseInput';
import { Router } from 'express';
import { z } from 'zod';
import type { FakeSmsSender } from '../test/fakes/smsSender';
import type { FakePushSender } from './fakes/pushSender';

const filterSchema = z
  .object({ phone: z.literal('').or(phoneSchema), userId: z.string() })
  .partial();

/** `GET /dev/outbox` lists what the fake senders have accepted, oldest first. */
export function createOutboxRouter(smsSender: FakeSmsSender, pushSender: FakePushSender): Router {
  return Router().get('/dev/outbox', (request, response) => {
    const { phone, userId } = parseInput(filterSchema, request.query);
    response.json({
      sms: smsSender.messages.filter((message) => !phone || message.phone === phone),
      push: pushSender.messages.filter((message) => !userId || message.userIds.includes(userId)),
    });
  });
}
