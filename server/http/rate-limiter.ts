import { RateLimiterMemory, RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';

import { ApiError } from '../api-error';
import { hashText } from '../hashing';
import { getClientNetwork } from '../network';
import type { Repository } from '../repository';

const MINUTE_SECONDS = 60;
const QUARTER_HOUR_SECONDS = 15 * 60;
const DAY_SECONDS = 24 * 60 * 60;

const RATE_LIMITS = {
  emailsPerAddress: { points: 5, duration: QUARTER_HOUR_SECONDS },
  emailsPerIp: { points: 30, duration: QUARTER_HOUR_SECONDS },
  verificationsPerIp: { points: 100, duration: QUARTER_HOUR_SECONDS },
  passwordAttemptsPerAddress: { points: 10, duration: QUARTER_HOUR_SECONDS },
  passwordAttemptsPerIp: { points: 50, duration: QUARTER_HOUR_SECONDS },
  passwordChangesPerUser: { points: 10, duration: QUARTER_HOUR_SECONDS },
  trialsPerIp: { points: 10, duration: DAY_SECONDS },
  // Counted in each process, since a shared count would add a database write to every request.
  syncRequestsPerUser: { points: 3000, duration: MINUTE_SECONDS, isPerProcess: true },
  fileRequestsPerUser: { points: 3000, duration: MINUTE_SECONDS, isPerProcess: true },
};

export type RateLimitName = keyof typeof RATE_LIMITS;

export interface RateLimiter {
  /** Counts one request of `subject`, and throws `rate_limited` above the limit. */
  consume(name: RateLimitName, subject: string): Promise<void>;
  /** Reverts one `consume`. */
  refund(name: RateLimitName, subject: string): Promise<void>;
}

function createKey(name: RateLimitName, subject: string): string {
  return hashText(name.endsWith('PerIp') ? getClientNetwork(subject) : subject);
}

export function createRateLimiter(repository: Repository, multiplier: number): RateLimiter {
  const limiters = Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([keyPrefix, limit]) => {
      const points = Math.ceil(limit.points * multiplier);
      const options = { keyPrefix, points, duration: limit.duration };
      const limiter =
        'isPerProcess' in limit
          ? new RateLimiterMemory(options)
          : repository.createRateLimiter(options);
      return [keyPrefix, limiter];
    }),
  ) as Record<RateLimitName, RateLimiterAbstract>;

  return {
    async consume(name, subject) {
      try {
        await limiters[name].consume(createKey(name, subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new ApiError('rate_limited', `The ${name} limit is exceeded`, {
          retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)),
        });
      }
    },

    async refund(name, subject) {
      await limiters[name].reward(createKey(name, subject));
    },
  };
}
