import { buildLiveGame, buildPlayer } from '../../../dev/client/changeBuilders';
import { commitOrThrow, openNodeReplica } from '../../../dev/client/nodeReplica';
import { CallError } from '../../../domain/errorReasons';
import type { Game } from '../../../domain/records';
import type { Change } from '../../../domain/sync/changes';
import type { CallFunction } from '../../../src/services/callFunction';
import type { Replica } from '../../../src/stores/replica';
import { FaultyStorage } from './faultyStorage';
import type { MemoryServer } from './memoryServer';

/** The app's real replica, with storage, network and time that a test controls. */
export class TestPhone {
  replica!: Replica;
  network: 'online' | 'offline' | 'losesReplies' = 'online';
  clockOffsetMs = 0;

  private constructor(
    private readonly server: Pick<MemoryServer, 'uid' | 'callFunction' | 'getTime'>,
    readonly storage: FaultyStorage,
  ) {}

  static async create(server: TestPhone['server'], storage = new FaultyStorage()) {
    const phone = new TestPhone(server, storage);
    await phone.restart();
    return phone;
  }

  get queue() {
    return this.replica.store.getState();
  }

  async restart() {
    const connection = this.storage.connect();
    this.replica = await openNodeReplica({
      uid: this.server.uid,
      callFunction: this.callFunction,
      getTime: () => this.server.getTime() + this.clockOffsetMs,
      storage: { queue: connection, cache: connection },
    });
  }

  commit(...changes: Change[]) {
    return commitOrThrow(this.replica, changes);
  }

  /** Never rejects: a failure shows in `queue`. */
  sync() {
    return this.replica.sync().catch(() => undefined);
  }

  async commitAndSync(...changes: Change[]) {
    await this.commit(...changes);
    await this.sync();
  }

  /** Adds a player and starts their game. */
  async startGame() {
    const player = buildPlayer();
    const game = buildLiveGame(player.payload.id);
    await this.commit(player, game);
    return { playerId: player.payload.id, gameId: game.payload.id };
  }

  getGame(gameId: string) {
    return this.replica.view.getRecord(gameId) as Game;
  }

  private readonly callFunction: CallFunction = async (name, request) => {
    if (this.network === 'offline') throw new CallError('unreachable');
    const reply = await this.server.callFunction(name, request);
    if (this.network === 'losesReplies') throw new CallError('timeout');
    return reply;
  };
}
