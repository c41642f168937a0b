import { listeningUrl, type Settings } from "#platform/settings";

export const CADDY_SITE = "neighbourhood-watch.caddy";

// Caddy takes this only among its global options, and not in a site.
const QUIET_LOG = `	# A failed request is logged without its path and sender. Paths hold the keys to alerts and invitations.
	log neighbourhood-watch {
		include http.log.error http.handlers.reverse_proxy
		format filter {
			wrap json
			fields {
				request delete
			}
		}
	}
`;

/** A block with no address before it, which has to come first in the file. */
const GLOBAL_OPTIONS_START = /^(?:[ \t]*(?:#.*)?\r?\n)*[ \t]*\{[ \t]*(?:#.*)?\r?\n/;

export function caddySite(settings: Settings): string {
  return `# Caddy gets the certificate for this name, and renews it.
${settings.publicUrl} {
	reverse_proxy ${listeningUrl(settings)} {
		transport http {
			# Shorter than the server's own, so that no request is sent down a connection that is closing.
			keepalive 4s
		}
	}
}
`;
}

/** Adds our site to a Caddyfile, and keeps all that it holds. */
export function withOurSite(caddyfile: string): string {
  if (caddyfile.includes(`import ${CADDY_SITE}`)) return caddyfile;
  const withOptions = GLOBAL_OPTIONS_START.test(caddyfile) ? caddyfile : `{\n}\n\n${caddyfile}`;
  return `${withOptions.replace(GLOBAL_OPTIONS_START, `$&${QUIET_LOG}`).trimEnd()}\n\nimport ${CADDY_SITE}\n`;
}
