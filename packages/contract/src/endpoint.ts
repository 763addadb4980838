import type { z } from 'zod';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  summary: string;
  /** Who may call it. The default is any member of a practice. */
  access?: 'public' | 'operator' | 'admin';
  /** Works whatever the subscription. Otherwise only GET does, and only while read-only. */
  evenIfInactive?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The text fields of a multipart upload, sent beside its `file`. */
  form?: z.ZodType;
  /** The JSON reply. Absent where the reply is a file of the type `produces`. */
  reply?: z.ZodType;
  produces?: string;
}

export type Endpoints = Record<string, Endpoint>;
