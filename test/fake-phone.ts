import { type ApiMember, type ApiUser, TEST_PASSWORD } from '@dev/api-users';
import { act } from '@testing-library/react-native';

import type { Adapters } from '@/adapters';
import { fetchMemberships } from '@/api/departments';
import { loadServices, type Services } from '@/services';
import { MEMBERSHIPS_QUERY_KEY } from '@/services/account';
import { registerLocationTask } from '@/services/location/location-task';

import { FakeDatePicker } from './fake-date-picker';
import { FakeFiles } from './fake-files';
import { FakeImages } from './fake-images';
import { FakeLocation } from './fake-location';
import { createFakeMap } from './fake-map';
import type { FakeServer } from './fake-server';

/** A device with fake adapters. Its storage outlives each launch of the app. */
export class FakePhone {
  readonly storedItems = new Map<string, string>();
  readonly secureItems = new Map<string, string>();
  readonly sharing = { shareText: jest.fn(async () => {}) };
  readonly files = new FakeFiles();
  readonly images = new FakeImages(this.files);
  readonly printing = { sharePdf: jest.fn(async () => {}) };
  readonly location = new FakeLocation();
  readonly map = createFakeMap();
  adapters: Adapters;
  private isConnected = true;
  private connectionListeners: ((isConnected: boolean) => void)[] = [];

  constructor(readonly server: FakeServer) {
    this.adapters = this.createAdapters();
  }

  loadServices(): Promise<Services> {
    return loadServices(this.adapters);
  }

  /** Signs in without the screens, and selects the department of a member. */
  async signIn(user: ApiUser | ApiMember) {
    const { session } = await this.loadServices();
    await session.signIn(this.server.serverUrl, (authApi) =>
      authApi.signIn({ email: user.session.user.email, password: TEST_PASSWORD }),
    );
    const account = await this.getAccount();
    await account.queryClient.prefetchQuery({
      queryKey: MEMBERSHIPS_QUERY_KEY,
      queryFn: () => fetchMemberships(account.client),
    });
    if ('member' in user)
      account.departmentSelection.setState({ departmentId: user.member.departmentId });
    return account;
  }

  /** Signs in as `signIn` does, and returns the services of the member's department. */
  async signInToDepartment(user: ApiMember) {
    return (await this.signIn(user)).getDepartment(user.member.departmentId);
  }

  async getAccount() {
    const { account } = (await this.loadServices()).session.store.getState();
    if (!account) throw new Error('no user is signed in on this phone');
    return account;
  }

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    act(() => this.connectionListeners.forEach((listener) => listener(isConnected)));
  }

  /** Ends the process: the running services can no longer write, send or receive. */
  killApp() {
    this.connectionListeners = [];
    this.adapters = this.createAdapters();
  }

  private createAdapters(): Adapters {
    const isRunning = () => this.adapters === adapters;
    const suspendIfKilled = () => new Promise<void>((resolve) => isRunning() && resolve());

    const adapters: Adapters = {
      httpAdapter: async (request) => {
        await suspendIfKilled();
        if (!this.isConnected) throw new Error('the phone has no connection');
        return this.server.httpAdapter(request).finally(suspendIfKilled);
      },
      // The policy of a release build.
      serverPolicy: { allowsPlainHttp: false },
      secureStorage: {
        getItem: async (key) => this.secureItems.get(key) ?? null,
        setItem: async (key, value) => void (isRunning() && this.secureItems.set(key, value)),
        removeItem: async (key) => void (isRunning() && this.secureItems.delete(key)),
      },
      openStorage: async () => ({
        getItem: (key) => this.storedItems.get(key) ?? null,
        setItem: (key, value) => isRunning() && this.storedItems.set(key, value),
        removeItem: (key) => isRunning() && this.storedItems.delete(key),
        listKeys: () => [...this.storedItems.keys()],
      }),
      network: { addConnectionListener: (listener) => this.connectionListeners.push(listener) },
      sharing: this.sharing,
      files: this.files,
      images: this.images,
      printing: this.printing,
      location: this.location,
      map: this.map,
      DatePicker: FakeDatePicker,
    };
    registerLocationTask(adapters);
    return adapters;
  }
}
