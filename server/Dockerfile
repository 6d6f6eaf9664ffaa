# Build from the repository root, because the server imports domain/:
#   docker build --file server/Dockerfile --tag workface .

FROM node:22-slim AS build
WORKDIR /source/server
COPY server/package.json server/package-lock.json server/.npmrc ./
RUN npm ci
COPY domain ../domain
COPY server/tsconfig.json ./
COPY server/scripts scripts
COPY server/src src
RUN npm run build && npm prune --omit=dev

FROM node:22-slim
ENV NODE_ENV=production PORT=3000 MEDIA_DIRECTORY=/var/lib/workface/media
RUN install --directory --owner=node --group=node "$MEDIA_DIRECTORY"
WORKDIR /opt/workface
COPY --from=build /source/server/package.json ./
COPY --from=build /source/server/node_modules node_modules
COPY --from=build /source/server/dist dist
COPY server/migrations migrations
COPY server/public public
USER node
VOLUME /var/lib/workface/media
EXPOSE 3000
HEALTHCHECK CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((response) => process.exit(response.ok ? 0 : 1))"]
CMD ["node", "--enable-source-maps", "dist/main.js"]
