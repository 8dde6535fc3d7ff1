import type { NitroSQLite } from 'react-native-nitro-sqlite';
import type { Sql, SqlValue } from '../ports/sql';

/**
 * `root` is the absolute path of the private folder. It must lie directly in
 * the documents folder, since the library takes only paths relative to that.
 */
export function phoneSql(
  library: Pick<typeof NitroSQLite, 'open' | 'native'>,
  root: string,
): Sql {
  const location = root.slice(root.lastIndexOf('/') + 1);

  function connect(name: string) {
    try {
      return library.open({ name, location });
    } catch (error) {
      // Native connections outlive a reload of the JavaScript that opened them.
      if (!/NativeNitroSQLiteException.*already open/.test(String(error))) {
        throw error;
      }
      library.native.close(name);
      return library.open({ name, location });
    }
  }

  return {
    locate: path => `${root}/${path}`,
    async open(path) {
      const connection = await Promise.resolve(path).then(connect);
      return {
        async query<Row>(sql: string, params: readonly SqlValue[] = []) {
          const result = await connection.executeAsync(sql, [...params]);
          return result.rows._array as Row[];
        },
        async batch(statements) {
          await connection.executeBatchAsync(
            statements.map(({ sql, params = [] }) =>
              // The library cannot tell an empty list from a list of no rows.
              params.length > 0
                ? { query: sql, params: [...params] }
                : { query: sql },
            ),
          );
        },
        close: () => Promise.resolve().then(() => connection.close()),
      };
    },
  };
}
