/** Kills instances and MySQL, and resets connections, while 50 clients write. */

import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { unpooledHttpAdapter } from '@dev/http-adapter';
import { waitUntil } from '@dev/scripts/wait-until';
import type { AxiosAdapter } from 'axios';

import type { ApiClient } from '@/api/client';
import { downloadArchive, downloadList } from '@/api/exports';

import {
  createDeployment,
  type Instance,
  isHealthy,
  restartInstance,
  startInstance,
} from '../../support/deployment';
import type { Environment } from '../../support/environment';
import type { MySqlServer } from '../../support/mysql-server';
import { killProcess } from '../../support/processes';
import { connectMember, withRetries } from '../clients';
import { verifyInvariants } from '../invariants';
import type { Ledger } from '../ledger';
import { startLoadBalancer } from '../load-balancer';
import { CONNECTIONS_PER_INSTANCE, verifyPools } from '../pools';
import { CLIENTS_PER_GROUP, createWorkload } from '../workload';

const CLIENT_COUNT = 50;
const MIN_WRITE_COUNT = 10_000;
const INSTANCE_KILL_COUNT = 50;
const MYSQL_KILL_COUNT = 5;

/** The writes after the last kill exercise the processes whose pools are then verified. */
const WRITES_BETWEEN_KILLS = 140;
const EXPORT_INTERVAL_MS = 2000;

export async function checkCrashes(environment: Environment) {
  const deployment = await createDeployment(environment, 'crashes');
  const instances = await Promise.all([startInstance(deployment), startInstance(deployment)]);
  const loadBalancer = await startLoadBalancer(instances);
  const retryCounts = { noResponse: 0, serviceUnavailable: 0 };
  const workload = await createWorkload(instances[0], {
    groupCount: CLIENT_COUNT / CLIENTS_PER_GROUP,
    createClient: (member) => withRetries(connectMember(member, loadBalancer), retryCounts),
  });
  const { admin, ledger } = workload;

  let hasPendingKills = true;
  const isFinished = () => !hasPendingKills && ledger.writeCount >= MIN_WRITE_COUNT;
  const [kills, abortedExportCount] = await Promise.all([
    injectKills(environment.mysql, instances, ledger).finally(() => (hasPendingKills = false)),
    abortExportsUntil(isFinished, withRetries(connectMember(admin, loadBalancer))),
    workload.runUntil(isFinished),
  ]);
  loadBalancer.listener.close();

  await verifyInvariants(instances[0], workload);
  await verifyIncidentExport(connectMember(admin, instances[1]), ledger);
  for (const instance of instances) await verifyPools(instance, admin);
  for (const instance of instances) await killProcess(instance.process);

  return {
    clientCount: CLIENT_COUNT,
    writeCount: ledger.writeCount,
    writeCounts: ledger.writeCounts,
    ...kills,
    resetCounts: loadBalancer.resetCounts,
    abortedExportCount,
    retryCounts,
    usableConnectionCount: instances.length * CONNECTIONS_PER_INSTANCE,
  };
}

async function injectKills(mysql: MySqlServer, instances: [Instance, Instance], ledger: Ledger) {
  const kills = { instanceKillCount: 0, mysqlKillCount: 0, maxRecoveryMs: 0 };

  function waitForWrites() {
    const count = ledger.writeCount + WRITES_BETWEEN_KILLS;
    return waitUntil(`${count} writes are acknowledged`, () => ledger.writeCount >= count);
  }

  while (kills.mysqlKillCount < MYSQL_KILL_COUNT) {
    for (let index = 0; index < INSTANCE_KILL_COUNT / MYSQL_KILL_COUNT; index++) {
      const instance = instances[index % 2 === 0 ? 0 : 1];
      await waitForWrites();
      await killProcess(instance.process);
      kills.instanceKillCount++;
      await restartInstance(instance);
    }

    await waitForWrites();
    await killProcess(mysql.process);
    kills.mysqlKillCount++;
    await mysql.restartProcess();
    const recoveryMs = await waitUntil('both instances recover without a restart', async () =>
      (await Promise.all(instances.map(isHealthy))).every(Boolean),
    );
    kills.maxRecoveryMs = Math.max(kills.maxRecoveryMs, recoveryMs);
  }
  return kills;
}

/** Reads the body of an error, which the client has to parse. */
const streamingAdapter: AxiosAdapter = async (config) => {
  const response = await unpooledHttpAdapter(config);
  return response.status === 200 ? response : { ...response, data: await text(response.data) };
};

/** Returns the number of exports whose connection it closed before their end. */
async function abortExportsUntil(isFinished: () => boolean, client: ApiClient): Promise<number> {
  let abortedCount = 0;
  for (let index = 0; !isFinished(); index++) {
    const controller = new AbortController();
    const { signal } = controller;
    const overrides = { responseType: 'stream', adapter: streamingAdapter, signal } as const;
    const body = (await (index % 2 === 0
      ? downloadArchive(client, overrides)
      : downloadList(client, { list: 'activity' }, overrides))) as Readable;

    // The body also ends with an error when its instance is killed.
    const end = once(body.resume(), 'end').catch(() => undefined);
    if ((await Promise.race([end, sleep(randomInt(100), 'timeout')])) === 'timeout') {
      controller.abort();
      abortedCount++;
    }
    await sleep(EXPORT_INTERVAL_MS);
  }
  assert.ok(abortedCount > 0, 'every export ended before it could be aborted');
  return abortedCount;
}

async function verifyIncidentExport(client: ApiClient, ledger: Ledger) {
  const csv = await downloadList(client, { list: 'incidents' }, { responseType: 'text' });
  const rowCount = String(csv).trimEnd().split('\r\n').length - 1;
  assert.equal(rowCount, ledger.writeCounts.incidents, 'the export must have a row per incident');
}
