import { clsx } from 'clsx';
import type { Key, ReactElement, ReactNode } from 'react';

export interface Column<Row> {
  header: string;
  renderCell: (row: Row) => ReactNode;
  isRightAligned?: boolean;
}

interface TableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
}

export function Table<Row extends { id: Key }>({
  label,
  columns,
  rows,
}: TableProps<Row>): ReactElement {
  const getCellClassName = ({ isRightAligned }: Column<Row>): string =>
    clsx(
      'px-3 py-2 first:pl-6 last:pr-6',
      isRightAligned ? 'text-right tabular-nums' : 'text-left',
    );
  return (
    <table aria-label={label} className="w-full text-secondary">
      <thead className="whitespace-nowrap text-xs text-muted">
        <tr>
          {columns.map(column => (
            <th
              key={column.header}
              scope="col"
              className={clsx('font-medium', getCellClassName(column))}
            >
              {column.header}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map(row => (
          <tr key={row.id} className="border-t hover:bg-surface-low">
            {columns.map(column => (
              <td key={column.header} className={getCellClassName(column)}>
                {column.renderCell(row)}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
