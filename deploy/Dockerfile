# From the repository's root: docker build -f deploy/Dockerfile -t giftshop .
FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
ARG EXPO_PUBLIC_SENTRY_DSN
RUN npm run build && npm pack --ignore-scripts && mkdir /app && tar -xzf giftshop-*.tgz -C /app --strip-components=1 \
  && cp package-lock.json /app

FROM node:22-bookworm-slim
# For `giftshop backup` and `restore`. The client must be at least as new as the database server.
RUN apt-get update && apt-get install -y --no-install-recommends postgresql-client && rm -rf /var/lib/apt/lists/*
WORKDIR /app
COPY --from=build /app .
RUN npm install --omit=dev --workspaces=false --ignore-scripts && npm cache clean --force \
  && ln -s /app/bin/giftshop.js /usr/local/bin/giftshop && install -d -o node /data /backups
ENV HOST=0.0.0.0 DATA_DIR=/data
USER node
EXPOSE 3000
HEALTHCHECK --start-period=30s CMD ["node", "-e", "fetch('http://127.0.0.1:3000/api/v1/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["giftshop", "serve"]
