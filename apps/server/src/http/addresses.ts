import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import type { FastifyRequest } from 'fastify';
import type { Config } from '../config/config.ts';

export const isHttps = ({ publicUrl }: Config): boolean => publicUrl?.startsWith('https:') ?? false;

export function httpUrl(host: string, port: number): string {
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

/** The address for webhooks and links. Never the Host header, which the sender chooses. */
export function publicUrl(config: Config, { socket }: FastifyRequest): string {
  return config.publicUrl ?? httpUrl(String(socket.localAddress), Number(socket.localPort));
}

/** This machine's addresses on its networks, those of home and office routers first. */
export function lanUrls(port: number): string[] {
  const isRouters = (address: string) => Number(address.startsWith('192.168.'));
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .sort((first, second) => isRouters(second.address) - isRouters(first.address))
    .map(({ address }) => httpUrl(address, port));
}
