/** Network and server faults, injected between a transport and the request handler. */
import { ApiError, type ApiErrorCode, type ApiRequest, type ApiResponse } from './messages';

export interface RequestFilter {
  method?: string;
  /** Compared with the path, without the query string. */
  path?: string | RegExp;
  /** The number of requests that the fault affects. Defaults to 1. */
  count?: number;
}

export interface HeldRequest {
  /** Resolves when the first matching request reaches the server. */
  arrived: Promise<void>;
  release: () => void;
}

/** `null` is a connection that closes without a response. */
export type Outcome = ApiResponse | null;
type Interceptor = (commitRequest: () => ApiResponse) => Outcome | Promise<Outcome>;

const CAPTIVE_PORTAL_RESPONSE: ApiResponse = {
  status: 200,
  headers: { 'content-type': 'text/html' },
  body: '<!doctype html><title>Wi-Fi</title><h1>Sign in to continue</h1>',
};

function matchesFilter({ method, url }: ApiRequest, filter: RequestFilter): boolean {
  const [path = ''] = url.split('?');
  const matchesPath =
    filter.path instanceof RegExp ? filter.path.test(path) : (filter.path ?? path) === path;
  return matchesPath && (filter.method ?? method) === method;
}

function createSignal(): { promise: Promise<void>; resolve: () => void } {
  let resolve!: () => void;
  const promise = new Promise<void>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

export class FaultInjector {
  private faults: { filter: RequestFilter; remainingCount: number; intercept: Interceptor }[] = [];
  private releaseCallbacks: (() => void)[] = [];

  dropRequest(filter?: RequestFilter): void {
    this.addFault(() => null, filter);
  }

  dropResponse(filter?: RequestFilter): void {
    this.addFault((commitRequest) => {
      commitRequest();
      return null;
    }, filter);
  }

  respondWith(response: ApiResponse, filter?: RequestFilter): void {
    this.addFault(() => response, filter);
  }

  respondWithError(code: ApiErrorCode, filter?: RequestFilter): void {
    this.respondWith(new ApiError(code).response, filter);
  }

  respondWithHtml(filter?: RequestFilter): void {
    this.respondWith(CAPTIVE_PORTAL_RESPONSE, filter);
  }

  /** Commits the request when it is released. */
  holdRequest(filter?: RequestFilter): HeldRequest {
    return this.addHold('before_commit', filter);
  }

  /** Commits the request on arrival, and delivers the response when it is released. */
  holdResponse(filter?: RequestFilter): HeldRequest {
    return this.addHold('after_commit', filter);
  }

  /** Removes the remaining faults and releases the held requests. */
  clear(): void {
    this.faults = [];
    this.releaseCallbacks.splice(0).forEach((release) => release());
  }

  /** Applies the oldest fault that matches `request`. */
  async applyTo(request: ApiRequest, commitRequest: () => ApiResponse): Promise<Outcome> {
    const fault = this.faults.find(
      ({ filter, remainingCount }) => remainingCount > 0 && matchesFilter(request, filter),
    );
    if (!fault) return commitRequest();
    fault.remainingCount -= 1;
    return fault.intercept(commitRequest);
  }

  private addFault(intercept: Interceptor, filter: RequestFilter = {}): void {
    this.faults.push({ filter, remainingCount: filter.count ?? 1, intercept });
  }

  private addHold(phase: 'before_commit' | 'after_commit', filter?: RequestFilter): HeldRequest {
    const arrival = createSignal();
    const release = createSignal();
    this.releaseCallbacks.push(release.resolve);
    this.addFault(async (commitRequest) => {
      const response = phase === 'after_commit' ? commitRequest() : undefined;
      arrival.resolve();
      await release.promise;
      return response ?? commitRequest();
    }, filter);
    return { arrived: arrival.promise, release: release.resolve };
  }
}
