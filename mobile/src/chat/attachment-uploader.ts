import { createStore } from 'zustand/vanilla';

import { ApiError, isRetryableError } from '@/api/errors';
import type { MediaClient } from '@/api/media-client';
import type { MediaKind, MediaResponse } from '@/api/schema';
import type { FileService } from '@/services/files';
import { needsUpload, type Attachment, type MessageQueue } from '@/stores/message-queue';

import { RetryScheduler } from './retry-scheduler';

interface Upload {
  clientMessageId: string;
  attachment: Attachment;
  controller: AbortController;
  isAwaitingRetry: boolean;
}

/**
 * Uploads the queue's files, one of each kind at a time: photos keep their order, and a video
 * delays neither a photo nor a voice note.
 */
export class AttachmentUploader {
  /** The percentage sent by each running upload, by `clientMessageId`. */
  readonly progressStore = createStore<Record<string, number | undefined>>(() => ({}));
  private readonly uploads = new Map<MediaKind, Upload>();
  private readonly retries = new RetryScheduler();

  constructor(
    private readonly queue: MessageQueue,
    private readonly files: FileService,
    private readonly mediaClient: MediaClient,
  ) {}

  startUploads(): void {
    for (const message of this.queue.getMessages().filter(needsUpload)) {
      const { clientMessageId, attachment, failure } = message;
      if (!attachment || failure || this.uploads.has(attachment.kind)) continue;
      const controller = new AbortController();
      const upload = { clientMessageId, attachment, controller, isAwaitingRetry: false };
      this.uploads.set(attachment.kind, upload);
      void this.runUpload(upload);
    }
  }

  cancelUpload(clientMessageId: string): void {
    this.cancelUploads((upload) => upload.clientMessageId === clientMessageId);
  }

  /** Lets `startUploads` restart the uploads that are waiting for their backoff. */
  cancelRetries(): void {
    this.cancelUploads((upload) => upload.isAwaitingRetry);
  }

  cancelAllUploads(): void {
    this.cancelUploads(() => true);
  }

  private cancelUploads(shouldCancel: (upload: Upload) => boolean): void {
    for (const upload of [...this.uploads.values()].filter(shouldCancel)) {
      upload.controller.abort();
      this.removeUpload(upload);
    }
  }

  private removeUpload({ attachment, clientMessageId }: Upload): void {
    this.uploads.delete(attachment.kind);
    this.retries.resetRetries(clientMessageId);
    this.setProgress(clientMessageId, undefined);
  }

  private async runUpload(upload: Upload): Promise<void> {
    upload.isAwaitingRetry = false;
    const result = await this.transferFile(upload).catch((error: ApiError) => error);
    if (upload.controller.signal.aborted) return;
    if (isRetryableError(result)) {
      upload.isAwaitingRetry = true;
      this.setProgress(upload.clientMessageId, undefined);
      return this.retries.scheduleRetry(upload.clientMessageId, () => void this.runUpload(upload));
    }
    this.removeUpload(upload);
    this.queue.updateMessage(
      upload.clientMessageId,
      result instanceof Error
        ? { failure: { code: result.code, params: result.params } }
        : { mediaId: result.id },
    );
  }

  private async transferFile({
    clientMessageId,
    attachment,
    controller,
  }: Upload): Promise<MediaResponse> {
    const uri = this.files.findAttachment(attachment.storedName);
    if (!uri) throw new ApiError('media_not_found', `${attachment.storedName} does not exist`);
    this.setProgress(clientMessageId, 0);
    return this.mediaClient.uploadMedia(
      { ...attachment, uri },
      {
        signal: controller.signal,
        onProgress: (fraction) => this.setProgress(clientMessageId, Math.floor(fraction * 100)),
      },
    );
  }

  private setProgress(clientMessageId: string, percent: number | undefined): void {
    this.progressStore.setState({ [clientMessageId]: percent });
  }
}
