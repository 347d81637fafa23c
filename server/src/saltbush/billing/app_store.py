"""Verifies StoreKit 2 transactions with Apple's App Store Server Library."""

import logging
import ssl
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cached_property
from uuid import UUID

import httpx
from appstoreserverlibrary.api_client import APIException, AsyncAppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.OfferDiscountType import OfferDiscountType
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier, VerificationException

from saltbush.auth.settings import APPLICATION_ID
from saltbush.billing.settings import BillingSettings
from saltbush.billing.verification import (
    InvalidProofError,
    StoreUnavailableError,
    VerifiedPurchase,
    get_product_tier,
)

logger = logging.getLogger(__name__)


class AppStoreEnvironment:
    def __init__(
        self, environment: Environment, settings: BillingSettings, http_client: httpx.AsyncClient
    ) -> None:
        self.verifier = SignedDataVerifier(
            root_certificates=[ssl.PEM_cert_to_DER_cert(settings.app_store_root_certificate)],
            # OCSP checks would block the event loop, and the status comes from Apple over TLS.
            enable_online_checks=False,
            environment=environment,
            bundle_id=APPLICATION_ID,
            app_apple_id=settings.app_store_app_id,
        )
        self.api_client = AsyncAppStoreServerAPIClient(
            signing_key=settings.app_store_private_key.get_secret_value().encode(),
            key_id=settings.app_store_key_id,
            issuer_id=settings.app_store_issuer_id,
            bundle_id=APPLICATION_ID,
            environment=environment,
        )
        self.api_client.http_client = http_client

    async def verify_proof(self, proof: str) -> VerifiedPurchase:
        transaction = self.verifier.verify_and_decode_signed_transaction(proof)
        status = await self._fetch_status(str(transaction.originalTransactionId))
        return self._parse_status(status)

    async def _fetch_status(self, purchase_id: str) -> LastTransactionsItem:
        try:
            response = await self.api_client.get_all_subscription_statuses(purchase_id)
        except (APIException, httpx.HTTPError) as error:
            if isinstance(error, APIException) and error.http_status_code in (400, 404):
                raise InvalidProofError from None
            logger.error("The App Store Server API request failed: %r", error)
            raise StoreUnavailableError from None
        for group in response.data or []:
            for status in group.lastTransactions or []:
                if status.originalTransactionId == purchase_id:
                    return status
        raise InvalidProofError

    def _parse_status(self, item: LastTransactionsItem) -> VerifiedPurchase:
        verifier = self.verifier
        transaction = verifier.verify_and_decode_signed_transaction(
            item.signedTransactionInfo or ""
        )
        end_ms = transaction.revocationDate or transaction.expiresDate
        if item.status == Status.BILLING_GRACE_PERIOD:
            renewal = verifier.verify_and_decode_renewal_info(item.signedRenewalInfo or "")
            end_ms = renewal.gracePeriodExpiresDate
        if end_ms is None:
            raise InvalidProofError
        return VerifiedPurchase(
            purchase_id=str(item.originalTransactionId),
            tier=get_product_tier(transaction.productId),
            is_trial=transaction.offerDiscountType == OfferDiscountType.FREE_TRIAL,
            expires_at=datetime.fromtimestamp(end_ms / 1000, UTC),
            buyer_id=UUID(transaction.appAccountToken) if transaction.appAccountToken else None,
        )


@dataclass
class AppStoreVerifier:
    settings: BillingSettings
    http_client: httpx.AsyncClient

    @cached_property
    def environments(self) -> list[AppStoreEnvironment]:
        """App Review and TestFlight buy in the sandbox, but call the production server."""
        return [
            AppStoreEnvironment(environment, self.settings, self.http_client)
            for environment in (Environment.PRODUCTION, Environment.SANDBOX)
        ]

    async def verify_proof(self, proof: str) -> VerifiedPurchase:
        for environment in self.environments:
            with suppress(VerificationException):
                return await environment.verify_proof(proof)
        raise InvalidProofError
