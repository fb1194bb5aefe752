import type { Viewer } from './context.ts';

export function everyone(): boolean {
  return true;
}

export function adminsOnly({ member }: Viewer): boolean {
  return member === null || member.role === 'admin';
}

export function serverOnly({ member }: Viewer): boolean {
  return member === null;
}
