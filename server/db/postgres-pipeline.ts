import pg from 'pg';

/**
 * Sends the queries that are started together in one packet, and does not wait between them.
 * PostgreSQL still runs them one by one, in the order in which they were started.
 */
export class PipelinedClient extends pg.Client {
  constructor(config?: pg.ClientConfig) {
    super({ ...config, pipeline: true });
    const query = this.query.bind(this) as (...args: unknown[]) => never;
    this.query = (...args: unknown[]) => {
      const { stream } = this.connection;
      stream.cork();
      process.nextTick(() => stream.uncork());
      return query(...args);
    };
  }
}
