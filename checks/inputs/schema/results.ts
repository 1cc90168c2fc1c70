/** The counts and faults of one run. */

import { TEXT_MARKER } from '../markers';
import { type Operation, type OperationId, OPERATIONS } from './openapi';
import type { ReceivedResponse, RequestParts } from './requests';
import { findResponseFaults } from './response-validation';

const MAX_EXAMPLE_LENGTH = 600;
const TEXT_MEDIA_TYPES = ['text/html', 'text/csv'];

/** The operations that return members' text in a page or a spreadsheet. */
const TEXT_OPERATIONS = OPERATIONS.filter(
  ({ route, responses }) =>
    !route.startsWith('/links/') &&
    TEXT_MEDIA_TYPES.some((type) => responses[200]?.content?.[type]),
);

function formatExample(request: RequestParts): string {
  const shortenText = (_: string, value: unknown) =>
    typeof value === 'string' && value.length > 120
      ? `${value.slice(0, 20)}…(${value.length})`
      : value;
  return JSON.stringify(request, shortenText).slice(0, MAX_EXAMPLE_LENGTH);
}

export class Results {
  private requestCount = 0;
  private readonly statusCounts: Record<number, number> = {};
  private readonly successfulIds = new Set<OperationId>();
  private readonly idsWithHostileText = new Set<OperationId>();
  private readonly firstErrorBodies = new Map<OperationId, string>();
  /** The first request that caused each fault. */
  private readonly faultExamples = new Map<string, string>();

  addFault({ id }: Operation, request: RequestParts, fault: string) {
    const key = `${id}: ${fault}`;
    if (!this.faultExamples.has(key)) this.faultExamples.set(key, formatExample(request));
  }

  addResponse(operation: Operation, request: RequestParts, response: ReceivedResponse) {
    const { id } = operation;
    const { status, body } = response;
    this.requestCount++;
    this.statusCounts[status] = (this.statusCounts[status] ?? 0) + 1;
    if (status < 300) {
      this.successfulIds.add(id);
      if (body.includes(TEXT_MARKER)) this.idsWithHostileText.add(id);
    } else if (!this.firstErrorBodies.has(id)) {
      this.firstErrorBodies.set(id, body.toString().slice(0, MAX_EXAMPLE_LENGTH));
    }
    for (const fault of findResponseFaults(operation, response)) {
      this.addFault(operation, request, fault);
    }
  }

  /** Includes the operations that the run did not exercise, about which it shows nothing. */
  listFaults(): string[] {
    return [
      ...[...this.faultExamples].map(([fault, example]) => `${fault}\n  ${example}`),
      ...OPERATIONS.filter(({ id }) => !this.successfulIds.has(id)).map(
        ({ id }) => `${id}: no request succeeded\n  ${this.firstErrorBodies.get(id)}`,
      ),
      ...TEXT_OPERATIONS.filter(({ id }) => !this.idsWithHostileText.has(id)).map(
        ({ id }) => `${id}: no response held hostile text`,
      ),
    ];
  }

  formatSummary(): string {
    const counts = Object.entries(this.statusCounts).map(
      ([status, count]) => `${status}: ${count}`,
    );
    return [
      `${this.requestCount} requests (${counts.join(', ')})`,
      `${this.successfulIds.size} of ${OPERATIONS.length} operations answered 2xx at least once`,
    ].join('\n');
  }
}
